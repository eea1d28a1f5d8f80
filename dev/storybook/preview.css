#storybook-root {
  display: flex;
  height: 100vh;
}
