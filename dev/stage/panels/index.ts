import type { ComponentType } from 'react';
import type { Stage } from '../connection';
import { PermissionsPanel } from './PermissionsPanel';
import { PhonePanel } from './PhonePanel';
import { TvPanel } from './TvPanel';
import { FilesPanel } from './FilesPanel';
import { CapturePanel } from './CapturePanel';

export const panels: ComponentType<Stage>[] = [TvPanel, PhonePanel, PermissionsPanel, FilesPanel, CapturePanel];
