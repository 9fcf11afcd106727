:root {
  --brand: #ffc933;
  --brand-tint: #fff3cc;
  --ink: #0f172a;
  --muted: #566479;
  --border: #e2e8f0;
  --background: #f8fafc;
  --warning: #78350f;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--background);
  color: var(--ink);
  font:
    500 15px/1.4 'Plus Jakarta Sans',
    sans-serif;
}
h1,
strong,
button,
.brand,
#initial {
  font-weight: 800;
}
h1 {
  font-size: 20px;
}
p {
  color: var(--muted);
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 16px 8px 20px;
  background: var(--brand);
}
.brand {
  flex: 1;
  font-size: 22px;
  letter-spacing: -0.4px;
}
button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: var(--brand-tint);
  color: inherit;
  font-family: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}

.stage {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 220px;
  margin-bottom: -32px;
  isolation: isolate;
}
#map {
  position: absolute;
  inset: 0;
  background: #eaeef0;
  font-family: inherit;
}
.maplibregl-ctrl-bottom-right {
  right: 20px;
  bottom: 34px;
}

main {
  position: relative;
  display: grid;
  gap: 14px;
  width: min(100%, 480px);
  margin-inline: auto;
  padding: 24px 20px max(24px, env(safe-area-inset-bottom));
  border-radius: 32px 32px 0 0;
  background: white;
  box-shadow: 0 -6px 24px rgb(15 23 42 / 12%);
}
.status,
#partner {
  display: flex;
  align-items: center;
  gap: 12px;
}
.status > div,
#partner > div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
#eta {
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--brand);
  font-size: 17px;
}
#notice {
  padding: 12px;
  border-radius: 16px;
  background: var(--brand-tint);
  color: var(--warning);
  font-size: 13px;
}
#partner {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
}
#initial {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 18px;
  background: var(--brand);
  font-size: 20px;
}
#plate {
  display: block;
  width: fit-content;
  margin-top: 4px;
  padding: 0 8px;
  border: 2px solid var(--ink);
  border-radius: 10px;
  font-size: 20px;
}
