export const CapturePanel = () => null;
