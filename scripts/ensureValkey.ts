import { valkeyServerPath } from './valkey';

valkeyServerPath();
