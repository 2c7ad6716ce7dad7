import {
  applyAuditEffect,
  applyMemberEffect,
  applyOrderEffect,
  applyProductEffect,
} from '../../domain';
import {createOverlaySelector} from './createOverlaySelector';

export const selectOrderOverlay = createOverlaySelector({
  applyEffect: applyOrderEffect,
  selectConfirmed: state => state.sync.records.orders,
  listEffects: ({order}) => (order ? [order] : []),
  getRecordId: effect => effect.order_id,
  getCreated: effect => effect.created,
});

export const selectProductOverlay = createOverlaySelector({
  applyEffect: applyProductEffect,
  selectConfirmed: state => state.sync.records.products,
  listEffects: ({products}) => products,
  getRecordId: effect => effect.product_id,
  getCreated: effect => effect.created,
});

export const selectAuditOverlay = createOverlaySelector({
  applyEffect: applyAuditEffect,
  selectConfirmed: state => state.sync.records.audits,
  listEffects: ({audit}) => (audit ? [audit] : []),
  getRecordId: effect => effect.audit_id,
  getCreated: effect => effect.created,
});

export const selectMemberOverlay = createOverlaySelector({
  applyEffect: applyMemberEffect,
  selectConfirmed: state => state.sync.records.members,
  listEffects: ({member}) => (member ? [member] : []),
  getRecordId: effect => effect.member_id,
});
