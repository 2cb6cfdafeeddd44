/** The room page carries sound and pictures, at the command of the app around it. */

import { type TRoomCommand } from '@leeward/core/video/bridge';

import { onCommand, tellApp } from './app';
import { Call } from './call';
import { Devices } from './devices';
import { LevelMeter } from './levelMeter';
import { placePreview, resumePlayback, showPreview } from './stage';

let call: Call | undefined;

const meter = new LevelMeter((level) => tellApp({ type: 'level', level }));
const devices = new Devices(() => {
    showPreview(devices.camera);
    meter.listenTo(call ? null : devices.microphone);
    call?.shareDevices();
    tellApp({ type: 'devices', devices: devices.describe() });
});

function obey(command: TRoomCommand): void {
    switch (command.type) {
        case 'choose':
            devices.choose(command.choices);
            break;
        case 'flipCamera':
            devices.flip();
            break;
        case 'placePreview':
            placePreview(command.frame);
            break;
        case 'join':
            call ??= new Call(command.pass, devices);
            meter.listenTo(null);
            break;
        case 'leave':
            call?.leave();
    }
}

/** A phone takes the camera, the speaker and the network from an app that is out of view. */
function recover(): void {
    if (document.hidden) return;
    devices.reopen();
    resumePlayback();
    call?.hurry();
}

onCommand(obey);
document.addEventListener('visibilitychange', recover);
window.addEventListener('online', () => call?.hurry());
window.addEventListener('pagehide', () => call?.leave());
tellApp({ type: 'ready' });
