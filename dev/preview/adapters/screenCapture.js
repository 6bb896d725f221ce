// A page cannot prevent its own capture.
export const screenCapture = { setCapturePrevented() {} };
