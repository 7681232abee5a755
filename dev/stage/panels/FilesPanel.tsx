export const FilesPanel = () => null;
