import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { z } from 'zod';
import { LANGUAGES } from '../../src/domain/schemas/language';
import { resolveProjectPath } from './project-root';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

const projectSchema = z.object({
  objects: z.record(
    z.string(),
    z.object({
      isa: z.string(),
      path: z.string().optional(),
      sourceTree: z.string().optional(),
      children: z.array(z.string()).default([]),
      fileRef: z.string().optional(),
      mainGroup: z.string().optional(),
    }),
  ),
});
type ProjectObjects = z.infer<typeof projectSchema>['objects'];

/** Lists the files below the group `id`. Those in Pods/ exist only after `pod install`. */
function listFileReferences(
  objects: ProjectObjects,
  id: string,
  parentPath: string,
): { id: string; path: string }[] {
  const object = objects[id];
  if (object?.sourceTree !== '<group>' || object.path === 'Pods') {
    return [];
  }
  const path = join(parentPath, object.path ?? '');
  return object.isa === 'PBXFileReference'
    ? [{ id, path }]
    : object.children.flatMap(childId =>
        listFileReferences(objects, childId, path),
      );
}

/** `sourcePaths` are the files that a target must compile, relative to the project root. */
export function findXcodeProjectProblems(sourcePaths: string[]): string[] {
  const text = readFileSync(
    resolveProjectPath('ios/Glanzzeit.xcodeproj/project.pbxproj'),
    'utf8',
  );
  const { objects } = projectSchema.parse(parse(text));
  const files = Object.values(objects).flatMap(({ mainGroup }) =>
    mainGroup ? listFileReferences(objects, mainGroup, 'ios') : [],
  );
  const builtIds = Object.values(objects).map(({ fileRef }) => fileRef);
  const builtPaths = files
    .filter(({ id }) => builtIds.includes(id))
    .map(({ path }) => path);
  return [
    ...[...new Set(text.match(OBJECT_ID_PATTERN))]
      .filter(id => !objects[id])
      .map(id => `project.pbxproj refers to the missing object ${id}.`),
    ...files
      .filter(({ path }) => !existsSync(resolveProjectPath(path)))
      .map(({ path }) => `project.pbxproj refers to the missing file ${path}.`),
    ...sourcePaths
      .filter(path => !builtPaths.includes(path))
      .map(path => `${path} belongs to no Xcode target.`),
    ...LANGUAGES.filter(
      language =>
        !files.some(({ path }) => path.includes(`/${language}.lproj/`)),
    ).map(language => `project.pbxproj lacks the localization ${language}.`),
  ];
}
