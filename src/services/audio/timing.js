// The audio thread renders ahead of the clock that JavaScript sees. A change made sooner than this
// many seconds from now could land part-way through its ramp, and click.
export const LEAD = 0.03;
