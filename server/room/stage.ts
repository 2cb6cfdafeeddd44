import { type IFrame } from '@leeward/core/video/bridge';

const self = document.getElementById('self') as HTMLVideoElement;
const other = document.getElementById('other') as HTMLVideoElement;
/** Apart from the picture, since a video element stays silent until its first frame. */
const voice = document.getElementById('voice') as HTMLAudioElement;

function play(element: HTMLMediaElement, track: MediaStreamTrack | null): void {
    const [present = null] = (element.srcObject as MediaStream | null)?.getTracks() ?? [];
    if (present !== track) element.srcObject = track && new MediaStream([track]);
}

/** Filling an upright screen with a wide picture would cut most of it away, and the reverse too. */
function fitOther(): void {
    const isPictureWide = other.videoWidth > other.videoHeight;
    const isScreenWide = window.innerWidth > window.innerHeight;
    other.classList.toggle('whole', isPictureWide !== isScreenWide);
}

other.addEventListener('resize', fitOther);
window.addEventListener('resize', fitOther);

export function showPreview(camera: MediaStreamTrack | null): void {
    play(self, camera);
    self.classList.toggle('shown', camera !== null);
    self.classList.toggle('mirrored', camera?.getSettings().facingMode !== 'environment');
}

export function placePreview(frame: IFrame): void {
    for (const [edge, points] of Object.entries<number>({ ...frame })) self.style.setProperty(edge, `${points}px`);
}

export function playOther(track: MediaStreamTrack): void {
    play(track.kind === 'audio' ? voice : other, track);
}

export function showOther(isShown: boolean): void {
    other.classList.toggle('shown', isShown);
}

export function resumePlayback(): void {
    const paused = [self, other, voice].filter((element) => element.srcObject && element.paused);
    void Promise.allSettled(paused.map((element) => element.play()));
}
