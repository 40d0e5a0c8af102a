import { execSync } from 'node:child_process';
import { ROOT } from './processes';

export default function buildServer(): void {
  execSync('npm run build -w backend', { cwd: ROOT });
}
