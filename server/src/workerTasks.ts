// What `inWorker` can run. Only worker threads load this file, so others import just types from these modules.
export { writeWorkbook } from './files/workbook';
