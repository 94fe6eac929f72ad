/** What a finger could reach now, and which screen or dialog it is on. */
export const look = (page) =>
  page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const controls = shown('button, [role=button], input, textarea').flatMap((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const point = { x: x + width / 2, y: y + Math.min(height / 2, 16) };
      const isOnTop = element.contains(document.elementFromPoint(point.x, point.y));
      if (!isOnTop || !element.ariaLabel || element.disabled) return [];
      const isField = element.matches('textarea, input:not([type=range])');
      return { ...point, name: element.ariaLabel, isField };
    });
    return {
      controls,
      screen: location.pathname,
      hasDialog: shown('[role=dialog]').length > 0,
      hasCrashed: /could not be (shown|opened|read)/.test(document.body.innerText),
    };
  });
