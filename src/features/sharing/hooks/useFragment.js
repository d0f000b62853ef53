/** What follows the page's address from "#" on. On a phone it is part of the route's last param. */
export const useFragment = () => "";
