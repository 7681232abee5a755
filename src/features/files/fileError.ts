import { t } from 'i18next';
import { isFullDisk } from '../../shared/fullDisk';

export type NameProblem = 'emptyName' | 'forbiddenCharacter' | 'fileNameTooLong' | 'folderNameTooLong';

type FileProblem = NameProblem | 'noSpace' | 'intoItself' | 'gone' | 'unreadable' | 'notSaved' | 'notDeleted';

/** Its message is written for the viewer. */
export class FileError extends Error {
  override readonly name = 'FileError';
  readonly problem: FileProblem;

  constructor(problem: FileProblem, cause?: unknown) {
    super(t(`files.problems.${problem}`), { cause });
    this.problem = problem;
  }
}

/** Names the cause of any failure. `otherwise` is for one that does not tell. */
export function asFileError(error: unknown, otherwise: FileProblem = 'notSaved'): FileError {
  return error instanceof FileError ? error : new FileError(isFullDisk(error) ? 'noSpace' : otherwise, error);
}
