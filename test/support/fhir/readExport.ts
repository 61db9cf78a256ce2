import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import type {ExtractResource, Resource, ResourceType} from '@medplum/fhirtypes';

export async function readJsonLines(filePath: string) {
  const lines = (await readFile(filePath, 'utf8')).split('\n').slice(0, -1);
  return lines.map(line => JSON.parse(line));
}

/** Reads every NDJSON file in `directory`. */
export async function readExport(directory: string) {
  const names = (await readdir(directory)).filter(name =>
    name.endsWith('.ndjson'),
  );
  const files = await Promise.all(
    names.map(name => readJsonLines(path.join(directory, name))),
  );
  const resources: Resource[] = files.flat();

  function listResources<Type extends ResourceType>(type: Type) {
    return resources.filter(
      ({resourceType}) => resourceType === type,
    ) as ExtractResource<Type>[];
  }

  return {resources, listResources};
}
