// How a sheet comes in: props for BottomSheet, and styles for the views around it.
export const SHEET_MOTION = {props: {animationConfigs: {duration: 160}}};
