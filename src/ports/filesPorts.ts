export type FilesPorts = object;
