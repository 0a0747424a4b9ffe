// On Node 20 a worker thread does not inherit the main thread's loader.
import { register } from 'tsx/esm/api';

register();
