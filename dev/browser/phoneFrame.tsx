import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';

const MIN_FRAMED_WINDOW_WIDTH = 900;

export function isPhoneFrameNeeded(): boolean {
  return (
    window.parent === window &&
    window.opener === null &&
    window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH
  );
}

/** Runs the app in an iframe, so that it measures a window of a phone's size. */
export function mountPhoneFrame(): void {
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(
    <div className="phone-frame">
      <iframe title="Dustbook" src={window.location.href} allow="clipboard-write" />
      <aside>
        <h1>Dustbook</h1>
        <nav>
          <a href="/">App</a> · <a href="/?gallery">Screen gallery</a>
        </nav>
        <div id="control-panels" />
      </aside>
    </div>
  );
}

/** Renders each file of `controls/` beside the frame. They run in the app's window, where the stand-ins are. */
export function mountControlPanels(): void {
  const container = window.parent.document.getElementById('control-panels');
  if (!container) return;
  const panelModules = require.context('./controls', false, /Controls\.tsx$/);
  const panels = panelModules.keys().map((fileName) => {
    const Panel = panelModules<{ default: ComponentType }>(fileName).default;
    return (
      <section key={fileName}>
        <Panel />
      </section>
    );
  });
  createRoot(container).render(panels);
}
