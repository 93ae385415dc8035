import {memo} from 'react';
import {colors} from '~/common/theme';

const RIGID = {flexShrink: 0};

// FontAwesome's component takes several times as long to arrive at these two elements.
export const Icon = memo(function Icon({icon: {icon}, size = 16, color = colors.text}) {
  const [width, height, , , outline] = icon;
  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${width} ${height}`}
      width={size}
      height={size}
      style={RIGID}
      overflow="visible">
      <path d={outline} fill={color} />
    </svg>
  );
});
