export const ORDER_FORM = 'orderForm'; // orderId?, or for a new one physicianId? and visitId?
