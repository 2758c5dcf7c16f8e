// What `inWorker` can run. Only worker threads load this file, so others import just types from these modules.
export { writeForms } from './files/forms';
export { writeCells, writeWorkbook } from './files/workbook';
export { readUpload } from './imports/readImport';
export { writeSlips } from './imports/slipsPdf';
