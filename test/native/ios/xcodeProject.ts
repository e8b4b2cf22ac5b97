import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {parse as parsePlist} from 'plist';
import {readProjectFile} from '../support/projectFiles';

export type BuildSettings = Record<string, string | number | string[]>;

/** The fields that the checks read. Each `isa` has only some of them. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  targets?: string[];
  target?: string;
  dependencies?: string[];
  buildPhases?: string[];
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: BuildSettings;
  mainGroup?: string;
  productReference?: string;
  productType?: string;
  dstSubfolderSpec?: number;
  shellScript?: string;
}

export const APP_TARGET = 'WhiteNoiseFocus';
export const BLOCK_EXTENSIONS = [
  'BlockMonitor',
  'BlockShieldAppearance',
  'BlockShieldButtons',
];
export const WIDGET_EXTENSION = 'AlarmWidget';
export const EXTENSIONS = [...BLOCK_EXTENSIONS, WIDGET_EXTENSION];
export const TARGETS = [APP_TARGET, ...EXTENSIONS];

export const projectSource = readProjectFile(
  'ios/WhiteNoiseFocus.xcodeproj/project.pbxproj',
);
export const {objects, rootObject} = parse(projectSource) as {
  objects: Record<string, ProjectObject>;
  rootObject: string;
};

export function getObject(id: string | undefined): ProjectObject {
  const object = objects[id ?? ''];
  if (!object) {
    throw new Error(`project.pbxproj has no object with the id ${id}.`);
  }
  return object;
}

export function getObjects(ids: string[] = []): ProjectObject[] {
  return ids.map(getObject);
}

function listFileEntries(id: string, directory: string): [string, string][] {
  const object = getObject(id);
  const objectPath = path.posix.join(directory, object.path ?? '');
  if (!object.children) {
    return [[id, objectPath]];
  }
  return object.children.flatMap(child => listFileEntries(child, objectPath));
}

const project = getObject(rootObject);
const filePathsById = new Map(listFileEntries(project.mainGroup ?? '', 'ios'));

/** Relative to the project root. Omits what CocoaPods and the build create. */
export function listReferencedFiles(): string[] {
  return [...filePathsById.values()].filter(
    filePath => !/^ios\/Pods\/|\.(a|app|appex)$/.test(filePath),
  );
}

export function listTargets(): ProjectObject[] {
  return getObjects(project.targets);
}

export function getTarget(targetName: string): ProjectObject {
  const target = listTargets().find(({name}) => name === targetName);
  if (!target) {
    throw new Error(`project.pbxproj has no target named ${targetName}.`);
  }
  return target;
}

export function listPhases(targetName: string): ProjectObject[] {
  return getObjects(getTarget(targetName).buildPhases);
}

export function listPhaseFiles(
  targetName: string,
  phaseType: 'Sources' | 'Resources' | 'Frameworks' | 'CopyFiles',
): string[] {
  return listPhases(targetName)
    .filter(({isa}) => isa === `PBX${phaseType}BuildPhase`)
    .flatMap(phase => getObjects(phase.files))
    .map(({fileRef = ''}) => filePathsById.get(fileRef) ?? fileRef);
}

/** The project's settings, overridden by those of the target. */
export function getBuildSettings(
  targetName: string,
  configurationName = 'Release',
): BuildSettings {
  const [projectSettings, targetSettings] = [project, getTarget(targetName)]
    .map(owner => getObject(owner.buildConfigurationList).buildConfigurations)
    .map(ids => getObjects(ids).find(({name}) => name === configurationName));
  return {...projectSettings?.buildSettings, ...targetSettings?.buildSettings};
}

export function readPlist(filePath: string): Record<string, unknown> {
  return parsePlist(readProjectFile(filePath)) as Record<string, unknown>;
}

export function readInfoPlist(targetName: string): Record<string, unknown> {
  return readPlist(`ios/${getBuildSettings(targetName).INFOPLIST_FILE}`);
}

export function readEntitlements(targetName: string): Record<string, unknown> {
  const filePath = getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS;
  return readPlist(`ios/${filePath}`);
}
