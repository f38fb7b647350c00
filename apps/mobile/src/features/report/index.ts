export { ReportSheet } from './presentations/report-sheet';
