/** Drawn over the camera image, so they are the same in both themes. */
export const VIEWFINDER_COLORS = {
  background: '#0B1120',
  button: 'rgba(2, 6, 23, 0.6)',
  buttonBorder: 'rgba(255, 255, 255, 0.16)',
  frame: 'rgba(255, 255, 255, 0.85)',
  success: '#34D399',
  error: '#FB7185',
};
