import { cm } from '@/wording/numbers';
import { ordersOf } from '@/wording/orders';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { lengthOfTrain } from '@/yard/track-plan/tasks';
import { markup } from '../html';
import { heightOf, type ListForm } from '../list';
import { actionOf } from '../parts';
import { END_COLUMN, TEXT_WIDTH } from '../style';

/** A switch list whose steps are drives. Nothing is shortened, so a row is as tall as its words. */
export function driveList(layout: Layout, plan: Plan): ListForm {
  const ordersAt = ordersOf(layout, plan);
  return {
    headings: markup`<th class="cut">Orders</th><th class="length">Train</th>`,
    rowFor(step, index) {
      const orders = ordersAt(index);
      const sentences = orders.map(
        (order) => markup`${actionOf(order)}. ${!!order.caveat && `${order.caveat}. `}`,
      );
      const words = orders
        .flatMap(({ action, caveat }) => (caveat ? [action, caveat] : action))
        .join('. ');
      return {
        cells: markup`<td class="words">${sentences}</td><td class="length">${cm(lengthOfTrain(layout, step))}</td>`,
        height: heightOf(words, TEXT_WIDTH - 3 * END_COLUMN),
      };
    },
  };
}
