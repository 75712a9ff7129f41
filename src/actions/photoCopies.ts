export { photoCopy, REPORT_COPY_BYTES } from './photos/copies';
