@import 'base.css';

body {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 1100px;
  margin: 0 auto;
  padding: 16px;
}

header,
.brand,
.actions {
  display: flex;
  align-items: center;
  gap: 8px;
}
body > header {
  flex-wrap: wrap;
  gap: 12px;
}
.brand {
  flex: auto;
  gap: 12px;
}
.actions {
  flex: none;
}

main {
  display: grid;
  grid-auto-rows: 260px;
  gap: 12px;
}

/* Beside the app, the four panels share the window and each scrolls by itself. */
@media (width >= 700px) and (height >= 560px) {
  body {
    height: 100vh;
  }
  main {
    flex: 1;
    grid: 6fr 5fr / auto-flow 1fr;
    min-height: 0;
  }
}

.panel {
  display: flex;
  flex-direction: column;
  min-height: 220px;
  overflow: hidden;
  border: 1px solid var(--raised);
  border-radius: 16px;
  background: var(--card);
}
.panel > header {
  flex: none;
  height: 48px;
  padding: 0 12px;
  border-bottom: 1px solid var(--raised);
}
.panel > header h2 {
  flex: 1;
  white-space: nowrap;
}
.panel > header > .icon {
  color: var(--lime);
}
.contents {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-y: auto;
}

.row {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  padding: 8px 12px;
  border-bottom: 1px solid var(--raised);
}
.lines {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}
.empty {
  display: grid;
  gap: 8px;
  max-width: 280px;
  margin: auto;
  padding: 16px;
  text-align: center;
}
.empty .icon {
  margin: auto;
  font-size: 32px;
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: none;
  font-size: 20px;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.7;
}
.figure {
  font-size: 24px;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 28px;
}
.clock {
  display: grid;
  margin-right: 4px;
  text-align: right;
}
.code .figure {
  color: var(--lime);
  letter-spacing: 4px;
  user-select: all;
}
.code {
  position: sticky;
  top: 0;
  background: color-mix(in srgb, var(--lime) 8%, var(--card));
}
.address {
  user-select: all;
}
.count {
  width: 18px;
  border-radius: 50%;
  background: var(--yellow);
  color: var(--ink);
  font-size: 11px;
}

.disc,
.tinted {
  background: color-mix(in srgb, currentColor 12%, transparent);
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  color: var(--blue);
  font-size: 12px;
  font-weight: 800;
}

button,
select {
  min-height: 34px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--raised);
  color: var(--white);
  font:
    600 13px/18px Inter,
    sans-serif;
  cursor: pointer;
}
button {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}
button .icon {
  font-size: 15px;
}
button:hover {
  filter: brightness(1.15);
}
button:active {
  opacity: 0.85;
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
button.main {
  background: var(--lime);
  color: var(--ink);
  outline-color: var(--white);
}
button.tinted {
  color: var(--lime);
}
button[aria-pressed='false'] {
  background: none;
  color: var(--grey);
}
select {
  flex: none;
  width: 190px;
  border-right: 8px solid transparent;
}

dialog {
  width: 560px;
  height: 640px;
  margin: auto;
  overflow: hidden;
  border: 1px solid var(--raised);
  border-radius: 24px;
  background: var(--card);
}
dialog[open] {
  display: flex;
  flex-direction: column;
}
dialog::backdrop {
  background: rgb(0 0 0 / 65%);
}
dialog iframe {
  flex: 1;
  border: 0;
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin: auto;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, currentColor 27%, transparent);
  border-radius: 16px;
  background: var(--raised);
  font-weight: 600;
  pointer-events: none;
}
.toast.passing {
  animation: leave 200ms 5s forwards;
}

@keyframes leave {
  to {
    opacity: 0;
    visibility: hidden;
  }
}
