// Runs React Native's iOS codegen, then checks each of our Turbo Modules against its generated
// header. Clang only warns about a missing protocol method, and calling one crashes the app.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { codegenConfig } from '../package.json';
import { listTargetFiles } from './iosFiles';
import { listSpecMismatches } from './turboModuleSpec';

const OUTPUT_DIRECTORY = 'build/codegen';
const HEADER_PATH = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;

execFileSync(
  'npx',
  ['react-native', 'codegen', '--platform', 'ios', '--outputPath', OUTPUT_DIRECTORY],
  { encoding: 'utf8' },
);
const header = readFileSync(HEADER_PATH, 'utf8');

for (const [moduleName, className] of Object.entries(codegenConfig.ios.modulesProvider)) {
  const sourcePath = listTargetFiles().find(path => path.endsWith(`/${className}.mm`));
  const mismatches = sourcePath
    ? listSpecMismatches(moduleName, header, readFileSync(sourcePath, 'utf8'))
    : ['The file does not exist'];
  if (mismatches.length > 0) {
    console.error(`${className}.mm:\n  ${mismatches.join('\n  ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${className}.mm implements ${moduleName}Spec`);
  }
}
