export { BranchPlot as BranchMap } from './BranchPlot';
