import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { flattenBuildSettings, parse as parseXcconfig } from '@bacons/xcode/xcconfig';
import plist from 'plist';

export const APP = 'Daystripe';
export const WIDGET = 'DaystripeWidget';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

const { objects, rootObject } = parseProject(readText('ios/Daystripe.xcodeproj/project.pbxproj'));
const project = objects[rootObject];

export function getObject(id) {
  return objects[id];
}

function listPathEntries(id, parentPath) {
  const { path = '', children } = getObject(id);
  const fullPath = join(parentPath, path);
  return children?.flatMap(childId => listPathEntries(childId, fullPath)) ?? [[id, fullPath]];
}

/** Paths are relative to the repository root. */
const pathsByFileId = new Map(listPathEntries(project.mainGroup, 'ios'));

export function getTarget(targetName) {
  return project.targets.map(getObject).find(target => target.name === targetName);
}

export function listBuildPhases(targetName) {
  return getTarget(targetName).buildPhases.map(getObject);
}

/** Lists the file paths and package product names in a target's build phase of type `isa`. */
export function listPhaseInputs(targetName, isa) {
  return listBuildPhases(targetName)
    .find(phase => phase.isa === isa)
    .files.map(getObject)
    .map(file => pathsByFileId.get(file.fileRef) ?? getObject(file.productRef).productName)
    .sort();
}

/** Replaces each `$(NAME)` that `settings` defines. */
function expandVariables(text, settings) {
  return String(text).replace(/\$\((\w+)\)/g, (reference, name) =>
    name in settings ? expandVariables(settings[name], settings) : reference,
  );
}

/** Returns the expanded settings of the project's xcconfig, the project and the target. */
export function getBuildSettings(targetName, configurationName = 'Release') {
  const [projectConfiguration, targetConfiguration] = [project, getTarget(targetName)].map(owner =>
    getObject(owner.buildConfigurationList)
      .buildConfigurations.map(getObject)
      .find(configuration => configuration.name === configurationName),
  );
  const xcconfig = readText(pathsByFileId.get(projectConfiguration.baseConfigurationReference));
  const settings = {
    ...flattenBuildSettings(parseXcconfig(xcconfig)),
    ...projectConfiguration.buildSettings,
    ...targetConfiguration.buildSettings,
  };
  return Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [name, expandVariables(value, settings)]),
  );
}

export function readPlist(path, settings = {}) {
  return plist.parse(expandVariables(readText(join('ios', path)), settings));
}

export function readInfoPlist(targetName, configurationName?) {
  const settings = getBuildSettings(targetName, configurationName);
  return readPlist(settings.INFOPLIST_FILE, settings);
}

export function readEntitlements(targetName, configurationName?) {
  const settings = getBuildSettings(targetName, configurationName);
  return readPlist(settings.CODE_SIGN_ENTITLEMENTS, settings);
}
