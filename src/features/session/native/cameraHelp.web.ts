export const CAMERA_HELP = {
  denied: 'Tap the icon beside this page’s address in your browser, set Camera to Allow, then try again.',
  unavailable:
    'Connect a camera and close any other app that is using it. A browser offers the camera only to pages on HTTPS or localhost.',
};
