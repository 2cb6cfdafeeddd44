const channel = new BroadcastChannel('leeward-restart');

channel.addEventListener('message', () => window.location.reload());

/** After a wipe, so that no other tab still shows what was wiped, or writes under a key that is gone. */
export function restartOtherTabs(): void {
    channel.postMessage(null);
}
