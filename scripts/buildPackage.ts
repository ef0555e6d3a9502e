import { bundleServer } from './serverBundle';
import { ensureWebBuild } from './webBuild';

ensureWebBuild();
bundleServer('dist');
