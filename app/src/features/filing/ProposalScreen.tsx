// The Proposal screen.

import { Screen } from '../../components/Screen';

export const ProposalScreen = () => <Screen title="Proposal" />;
