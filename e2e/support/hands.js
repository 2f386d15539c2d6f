/** A stylus and fingers that can be on the glass together. Positions are 0–1 on the picture. */
export async function handsOf(teacher) {
  const { at } = await teacher.frame();
  const devtools = await teacher.page.context().newCDPSession(teacher.page);
  const sendPen = (type, point, force) =>
    devtools.send('Input.dispatchMouseEvent', {
      type,
      ...at(point),
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: force > 0 ? 1 : 0,
      clickCount: 1,
    });
  const pen = {
    down: (point, force = 0.5) => sendPen('mousePressed', point, force),
    move: (point, force = 0.5) => sendPen('mouseMoved', point, force),
    up: point => sendPen('mouseReleased', point, 0),
    /** Each stop is `[x, y, force]`. */
    async draw(...stops) {
      await pen.down(stops[0], stops[0][2]);
      for (const stop of stops.slice(1)) {
        await pen.move(stop, stop[2]);
      }
      await pen.up(stops.at(-1));
    },
  };

  const down = new Map();
  const sendTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const finger = {
    /** Lands it, or moves it. */
    at(id, point) {
      const type = down.has(id) ? 'touchMove' : 'touchStart';
      down.set(id, { ...at(point), id });
      return sendTouch(type, [...down.values()]);
    },
    up(id) {
      const lifted = down.get(id);
      down.delete(id);
      return sendTouch('touchEnd', [lifted]);
    },
  };
  return { pen, finger };
}
