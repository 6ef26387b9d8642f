export { DISPLAY_NAME_RULE, REPORT_CODE } from './domain/reportCode';
export { reportOf } from './domain/reportOf';
export { CoachScreen } from './screens/CoachScreen';
export { StudentScreen } from './screens/StudentScreen';
export { loadStudents } from './store/students.store';
