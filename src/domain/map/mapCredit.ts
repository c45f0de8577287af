export const MAP_CREDIT = 'Map: Natural Earth · Towns: GeoNames (CC BY 4.0)';
