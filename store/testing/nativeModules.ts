import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

vi.mock('expo-crypto', () => ({ randomUUID }));
vi.mock('@/services/device/notices', () => ({ showNotice: vi.fn(), dismissNotice: vi.fn() }));
vi.mock('@/services/device/announce', () => ({ announce: vi.fn() }));
