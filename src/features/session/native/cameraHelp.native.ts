export const CAMERA_HELP = {
  denied: 'Open Settings, allow Camera for Kick Feedback, then come back.',
  unavailable: 'Close any other app that is using the camera, then try again.',
};
