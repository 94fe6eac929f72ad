// The package has types for its index alone, which would bring every icon into the bundle.
declare module '@lucide/icons/icons/*' {
  const icon: import('@lucide/icons').LucideIconData;
  export default icon;
}
