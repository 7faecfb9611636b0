@import 'colours.css';

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('semibold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('heavy.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  scrollbar-width: thin;
}

:root {
  background: var(--page);
  color: var(--white);
  color-scheme: dark;
  font:
    14px/20px Inter,
    sans-serif;
  scrollbar-color: var(--outline) transparent;
}

:focus-visible {
  outline: 2px solid var(--lime);
  outline-offset: -2px;
}

h1 {
  font-size: 20px;
  font-weight: 800;
  line-height: 24px;
  letter-spacing: -0.3px;
}
h2 {
  font-size: 16px;
}
h2,
b {
  font-weight: 600;
}
p,
small {
  color: var(--grey);
}
small {
  font-size: 12px;
  line-height: 16px;
}
img {
  border-radius: 24%;
}

.notice {
  display: grid;
  gap: 12px;
  max-width: 420px;
  margin: 20vh auto 0;
  padding: 24px;
}
