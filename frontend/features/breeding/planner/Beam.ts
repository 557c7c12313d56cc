import type { Candidate } from './candidate';

/** Candidates with the same kind, traits and dilution, which cost the same to breed with. */
export type MateGroup = { cheapest: Candidate; members: Candidate[] };

/** The candidates that are available as parents. They must be added cheapest first. */
export class Beam {
  readonly groups: MateGroup[] = [];
  private readonly groupsByKey = new Map<string, MateGroup>();
  private readonly carriersByExtraPassive = new Map<string, Candidate[]>();
  private readonly genderedPairParents: Candidate[] = [];

  addCandidate(candidate: Candidate): void {
    this.getGroup(candidate).members.push(candidate);
    if (candidate.species.hasGenderedPair) {
      this.genderedPairParents.push(candidate);
    }
    for (const carriers of this.listCarrierLists(candidate)) {
      carriers.push(candidate);
    }
  }

  /**
   * Returns the mates that their group does not describe: those that share an extra passive with
   * `candidate`, which shrinks the pool, and those with which gender may decide the child.
   */
  listIrregularMates(candidate: Candidate): Candidate[] {
    const genderedMates = candidate.species.hasGenderedPair ? this.genderedPairParents : [];
    return genderedMates.concat(...this.listCarrierLists(candidate));
  }

  private getGroup(candidate: Candidate): MateGroup {
    const key = `${candidate.kind} ${candidate.traits} ${candidate.extras.dilution}`;
    let group = this.groupsByKey.get(key);
    if (!group) {
      group = { cheapest: candidate, members: [] };
      this.groupsByKey.set(key, group);
      this.groups.push(group);
    }
    return group;
  }

  private listCarrierLists(candidate: Candidate): Candidate[][] {
    const passiveIds = candidate.kind === 'owned' ? candidate.extraPassiveIds : [];
    return passiveIds.map((passiveId) => {
      const carriers = this.carriersByExtraPassive.get(passiveId) ?? [];
      this.carriersByExtraPassive.set(passiveId, carriers);
      return carriers;
    });
  }
}
