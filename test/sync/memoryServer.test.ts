import { describeSyncContract } from './contract';
import { MemoryServer } from './memoryServer';

describeSyncContract('the in-memory server', () => new MemoryServer());
