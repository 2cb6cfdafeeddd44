import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createQueryClient, persistenceIn } from './queryCache';
import { Vault } from './vault';

const TEXT = 'a hard night 🌧 لیلة <b>';
let vault;

beforeEach(async () => {
    await vault?.destroy();
    vault = new Vault('test');
});

describe('a vault', () => {
    it('gives a value back after a restart, and keeps it unreadable on disk', async () => {
        await vault.set('entry', { body: TEXT });
        expect(await new Vault('test').get('entry')).toEqual({ body: TEXT });
        expect(atob(await AsyncStorage.getItem('test/entry'))).not.toContain('hard night');
    });

    it('lists by prefix and reads many, apart from other vaults', async () => {
        await Promise.all([
            vault.set('a.2', 2),
            vault.set('a.1', 0),
            vault.set('b', 3),
            new Vault('test2').set('a.3', 4),
        ]);
        expect(await vault.keys('a.')).toEqual(['a.1', 'a.2']);
        expect(await vault.getMany(['a.2', 'a.3', 'a.1'])).toEqual([2, undefined, 0]);
    });

    it('keeps the order of calls that were not awaited', async () => {
        await Promise.all([
            vault.set('a', TEXT.repeat(5000)),
            vault.set('a', 'last'),
            vault.set('b', 1),
            vault.remove('b'),
        ]);
        expect(await vault.getMany(['a', 'b'])).toEqual(['last', undefined]);
    });

    it('reads a damaged or moved value as missing, and the rest as they were', async () => {
        await vault.set('sound', TEXT);
        await AsyncStorage.setItem('test/moved', await AsyncStorage.getItem('test/sound'));
        await AsyncStorage.setItem('test/damaged', '%%%');
        expect(await vault.getMany(['moved', 'damaged', 'sound'])).toEqual([undefined, undefined, TEXT]);
    });

    it('reports a full disk, and keeps the value before', async () => {
        await vault.set('entry', 'before');
        AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
        await expect(vault.set('entry', 'after')).rejects.toThrow('disk is full');
        expect(await vault.get('entry')).toBe('before');
    });

    it('takes no late write once it is wiped', async () => {
        await vault.destroy();
        await expect(vault.set('entry', TEXT)).rejects.toThrow('wiped');
        expect(await vault.keys()).toEqual([]);
    });
});

describe('the query cache', () => {
    async function afterRestart(queryClient) {
        await persistQueryClientSave({ queryClient, ...persistenceIn(vault) });
        const aYearOn = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 365 * 86_400_000);
        const restored = createQueryClient();
        await persistQueryClientRestore({ queryClient: restored, ...persistenceIn(new Vault('test')) });
        aYearOn.mockRestore();
        return restored;
    }

    it('keeps the last good answer however old, and nothing that asked to stay out', async () => {
        const client = createQueryClient();
        client.setQueryData(['appointments'], ['Tuesday']);
        const queryFn = () => Promise.reject(new Error('down'));
        await client.prefetchQuery({ queryKey: ['appointments'], queryFn, staleTime: 0, retry: false });
        await client.prefetchQuery({ queryKey: ['slots'], queryFn: () => ['9:00'], meta: { isPersisted: false } });

        const restored = await afterRestart(client);
        expect(restored.getQueryState(['appointments'])).toMatchObject({ status: 'success', data: ['Tuesday'] });
        expect(restored.getQueryData(['slots'])).toBeUndefined();
    });

    it('lets the oldest answers go when it outgrows its room', async () => {
        const client = createQueryClient();
        for (const updatedAt of [1, 2, 3]) client.setQueryData([updatedAt], 'x'.repeat(400_000), { updatedAt });
        const restored = await afterRestart(client);
        expect(restored.getQueriesData({}).map(([key]) => key)).toEqual([[3], [2]]);
    });
});
