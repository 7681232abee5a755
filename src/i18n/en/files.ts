export const files = {
  untitled: 'Untitled',
  recovered: 'Recovered',
  topFolders: { camera: 'Camera', recorder: 'Voice Memos', import: 'Imported', wifi: 'Imported' },
  problems: {
    emptyName: 'Type a name.',
    forbiddenCharacter: "A name can't contain / or :",
    fileNameTooLong: 'That name is too long. Shorten it.',
    folderNameTooLong: 'A folder name can have at most 64 characters.',
    noSpace: "There isn't enough space on this phone. Free up some and try again.",
    intoItself: "A folder can't move into itself.",
    gone: 'That item has been deleted.',
    unreadable: "The file couldn't be read. Save it on this phone first, then import it.",
    notSaved: "This phone's storage refused the change. Try again.",
    notDeleted: "This phone's storage wouldn't delete everything. Try again.",
  },
} as const;
