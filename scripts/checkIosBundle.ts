// Builds the release bundle, compiles it to Hermes bytecode, and checks its sources and its size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.hbc`;
const MAX_BYTECODE_BYTES = 4_500_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function runCommand(commandLine: string) {
  const [command = '', ...args] = commandLine.split(' ');
  execFileSync(command, args, { stdio: 'inherit' });
}

/** Returns the options that react-native-xcode.sh passes to hermesc in a Release build. */
function getCompilerOptions(): string {
  const sourceMapPath = execFileSync('sh', ['-c', '. ios/.xcode.env; echo -n $SOURCEMAP_FILE'], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH },
  });
  return sourceMapPath === '' ? '-O' : '-O -output-source-map';
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runCommand(
  `npx react-native bundle --platform ios --dev false --minify false --reset-cache --entry-file index.js --bundle-output ${BUNDLE_PATH} --sourcemap-output ${BUNDLE_PATH}.map`,
);
runCommand(
  `${HERMESC_PATH} -emit-binary ${getCompilerOptions()} -w -out ${BYTECODE_PATH} ${BUNDLE_PATH}`,
);

const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${BUNDLE_PATH}.map`, 'utf8'));
const forbiddenSources = sources.filter(source => /^(dev|test)\//.test(relative('.', source)));
if (forbiddenSources.length > 0) {
  throw new Error(
    `The release bundle contains development sources: ${forbiddenSources.join(', ')}`,
  );
}

const byteCount = statSync(BYTECODE_PATH).size;
console.log(`Hermes bytecode: ${byteCount} bytes from ${sources.length} modules`);
if (byteCount > MAX_BYTECODE_BYTES) {
  throw new Error(`The bytecode has ${byteCount} bytes, above the limit of ${MAX_BYTECODE_BYTES}`);
}
