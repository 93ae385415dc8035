// React Native has no wheel events; see the web twin.
export function useWheel() {}
