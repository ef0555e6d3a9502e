// npm runs this to pack the project or install it from git, but also after every
// install in a checkout, where it must cost nothing.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isForAnotherProject = realpathSync(project ?? '.') !== realpathSync('.');

if (isPacking || isForAnotherProject) {
  // The outer command's flags must not reach the install that the build needs.
  const env = {
    ...process.env,
    npm_config_dry_run: 'false',
    npm_config_global: 'false',
  };
  execSync('npm run -s build:package', { env, stdio: ['ignore', 2, 2] });
}
