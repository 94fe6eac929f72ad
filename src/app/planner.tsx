export { PlannerScreen as default } from '@/screens/planner/planner-screen';
