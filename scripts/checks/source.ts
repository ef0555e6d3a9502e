import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';

export interface SourceFile {
  readonly path: string;
  readonly text: string;
  /** Package names, and project paths without their extension. */
  readonly imports: readonly string[];
}

export function sourceFile(path: string, text: string): SourceFile {
  const imports = ts
    .preProcessFile(text, true, true)
    .importedFiles.map(({ fileName }) =>
      fileName.startsWith('.')
        ? posix.join(posix.dirname(path), fileName)
        : fileName,
    );
  return { path, text, imports };
}

export function readSources(folders: readonly string[]): SourceFile[] {
  return folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) =>
        posix.join(folder, name.replaceAll('\\', '/')),
      ),
    )
    .filter((path) => /\.(tsx?|m?js)$/.test(path))
    .map((path) => sourceFile(path, readFileSync(path, 'utf8')));
}

export function isTest(path: string): boolean {
  return /\.(test|spec)\.|\/testing\/|^e2e\//.test(path);
}
