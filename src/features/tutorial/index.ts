export { TutorialScreen } from './screens/TutorialScreen';
