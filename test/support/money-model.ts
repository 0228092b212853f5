const NEXT_STATUS = { placed: 'accepted', accepted: 'preparing', preparing: 'served' };

/** The rules of one guest's money, with no database. Each step returns the outcome that is due. */
export function createMoneyModel() {
  const model = { balance: 0, deleted: false, topUps: [], orders: [] };

  function refund(order, amount) {
    order.refunded += amount;
    model.balance += amount;
  }

  return Object.assign(model, {
    startTopUp(amount) {
      if (model.deleted) return 'not_signed_in';
      model.topUps.push({ amount, status: 'pending' });
      return 201;
    },
    hear(topUp, status) {
      if (topUp.status === 'succeeded') return 200;
      topUp.status = status;
      if (status === 'succeeded' && model.deleted) topUp.owedToCard = true;
      else if (status === 'succeeded') model.balance += topUp.amount;
      return 200;
    },
    pay({ price, qty, tip }) {
      const total = price * qty + tip;
      if (model.deleted) return 'not_signed_in';
      if (total > model.balance) return 'low_balance';
      model.balance -= total;
      model.orders.push({ price, left: qty, total, refunded: 0, status: 'placed' });
      return 201;
    },
    mark(order, status) {
      if (![order.status, NEXT_STATUS[order.status]].includes(status)) return 'status_conflict';
      order.status = status;
      return 200;
    },
    cancel(order, byGuest) {
      if (byGuest && model.deleted) return 'not_signed_in';
      if (order.status === 'cancelled') return 200;
      if (byGuest ? order.status !== 'placed' : order.status === 'served') return 'status_conflict';
      order.status = 'cancelled';
      refund(order, order.total - order.refunded);
      return 200;
    },
    refundLine(order, qty) {
      if (model.deleted || order.status === 'cancelled' || qty > order.left)
        return 'refund_refused';
      order.left -= qty;
      refund(order, order.price * qty);
      return 201;
    },
    withdraw(amount) {
      if (model.deleted) return 'not_found';
      if (amount > model.balance) return 'low_balance';
      model.balance -= amount;
      return 'recorded';
    },
    deleteAccount() {
      if (model.deleted) return 'not_signed_in';
      model.deleted =
        model.balance === 0 &&
        model.orders.every(({ status }) => !NEXT_STATUS[status]) &&
        model.topUps.every(({ status }) => status !== 'pending');
      return model.deleted ? 204 : 'deletion_blocked';
    },
  });
}
