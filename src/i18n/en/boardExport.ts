export const boardExport = {};
