const region = document.createElement('div');
region.setAttribute('role', 'status');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
region.style.contain = 'strict';
document.body.append(region);

/** Tells a screen reader of an outcome. A new node is read out even when the words are the same. */
export const announce = (message: string): void => region.replaceChildren(message);
