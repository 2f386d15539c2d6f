import type { CameraProblem } from '../../store/camera/connectionSlice';

const NOT_REACHABLE = 'Camera not reachable';

export function problemWords({ cause, subject }: CameraProblem): { title: string; detail: string } {
  switch (cause) {
    case 'unreachable':
      return {
        title: NOT_REACHABLE,
        detail: `${subject} does not answer. Check the address, and that the tablet is on the camera's Wi-Fi network.`,
      };
    case 'no-stream':
      return {
        title: NOT_REACHABLE,
        detail: `${subject} answers, but sends no Motion JPEG stream. Paste the stream's whole http:// address, and close any other viewer.`,
      };
    case 'still':
      return {
        title: NOT_REACHABLE,
        detail: `${subject} sends a single picture there. Use the address of its video stream.`,
      };
    case 'password':
      return {
        title: NOT_REACHABLE,
        detail: `${subject} asks for a password, which is not supported. Turn it off on the camera.`,
      };
    case 'too-large':
      return {
        title: NOT_REACHABLE,
        detail: `${subject} sends pictures of over 32 MB. Lower its resolution.`,
      };
    case 'wired-failed':
      return {
        title: NOT_REACHABLE,
        detail: `${subject} sends no picture. Check the cable, and close other apps that use it.`,
      };
    case 'lost':
      return {
        title: 'Camera lost',
        detail: `${subject} stopped sending pictures. Check its cable, power or Wi-Fi, then connect again.`,
      };
    case 'camera-denied':
      return {
        title: 'Camera access is off',
        detail: 'DocCam needs it to show the picture from a wired document camera.',
      };
    case 'network-denied':
      return {
        title: 'Local network access is off',
        detail: 'DocCam needs it to find a wireless document camera and show its picture.',
      };
  }
}
