/* The colours are those of the app's src/theme/colors.ts. */
:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --text: #0f172a;
  --text-secondary: #475569;
  --border: #e2e8f0;
  --primary-text: #00704b;
  --primary-soft: #e1f7ee;
  --header: linear-gradient(135deg, #008659, #006a49);
  --header-circle: #00b67938;
  --card-edge: 0 2px 12px #0f172a14;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #172133;
    --text: #f1f5f9;
    --text-secondary: #c2ccda;
    --border: #2c3a52;
    --primary-text: #5fe3b3;
    --primary-soft: #103a30;
    --header: linear-gradient(135deg, #075c42, #06392e);
    --header-circle: #00b6791f;
    --card-edge: 0 0 0 1px var(--border);
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.6 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  font-weight: 600;
  text-decoration: none;
}

a:active,
summary:active {
  opacity: 0.7;
}

.column {
  max-width: 40rem;
  margin: auto;
  padding: 16px 20px 20px;
}

header {
  border-radius: 0 0 28px 28px;
  background:
    radial-gradient(circle at 100% 0, var(--header-circle) 130px, transparent 131px), var(--header);
  color: #ffffff;
}

header a {
  background: #00261a4d;
  color: inherit;
  font-size: 0.875rem;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-weight: 700;
}

h1 {
  margin: 4px 0 16px;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.25;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

nav a {
  flex: auto;
}

nav a[aria-current] {
  background: #ffffff;
  color: #00704b;
}

section {
  margin-bottom: 12px;
  padding: 16px 20px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--card-edge);
}

section.highlighted {
  background: var(--primary-soft);
  box-shadow: none;
}

h2 {
  margin: 0;
  font-size: 1.0625rem;
}

p,
ul {
  margin: 8px 0 0;
  color: var(--text-secondary);
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 6px;
}

details + details {
  border-top: 1px solid var(--border);
}

details p {
  margin: 0 0 12px;
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
  font-weight: 500;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  flex: none;
  width: 7px;
  height: 7px;
  border: solid var(--primary-text);
  border-width: 0 2px 2px 0;
  content: '';
  transform: rotate(45deg);
}

details[open] summary::after {
  transform: rotate(225deg);
}

section:has(details) {
  padding-bottom: 4px;
}

.button {
  margin-top: 12px;
  background: var(--primary-soft);
  color: var(--primary-text);
}
